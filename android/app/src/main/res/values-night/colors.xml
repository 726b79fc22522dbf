<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#0B0F14</color>
    <color name="text">#F4F7FA</color>
</resources>
