<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorPrimary">@color/window_background</item>
        <item name="colorPrimaryDark">@color/window_background</item>
        <item name="colorAccent">@color/text</item>
    </style>
</resources>
