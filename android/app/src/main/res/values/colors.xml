<resources>
    <color name="brand">#007A3A</color>
    <color name="brand_text">#007A3A</color>
    <color name="page">#FFFFFF</color>
</resources>
