<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#F3F5F8</color>
    <color name="text">#0B0F14</color>
    <color name="ic_launcher_background">#161C24</color>
</resources>
