<resources>
    <color name="brand_text">#00C75F</color>
    <color name="page">#111827</color>
</resources>
