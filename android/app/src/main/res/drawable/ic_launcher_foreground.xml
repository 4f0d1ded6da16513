<?xml version="1.0" encoding="utf-8"?>
<!-- The 48-unit drawing of BrandMark.tsx, centred in the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M37,18 v-1 a4,4 0 0 0 -4,-4 H14 a4,4 0 0 0 -4,4 v14 a4,4 0 0 0 4,4 h19 a4,4 0 0 0 4,-4 v-1 M16.5,20.5 l7,6 l7,-6"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M34.5,24 a2.5,2.5 0 1 0 5,0 a2.5,2.5 0 1 0 -5,0 z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
