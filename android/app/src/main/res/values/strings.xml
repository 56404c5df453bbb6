<resources>
    <string name="app_name">Feltbell</string>
    <string name="reminder_channel">End of Focus</string>
    <string name="reminder_title">Focus has ended</string>
    <string name="reminder_text">Tap to catch up.</string>
    <string name="tile_label">Focus</string>
    <string name="tile_off">Off</string>
    <string name="tile_until">Until %1$s</string>
    <string name="tile_until_stopped">Until stopped</string>
    <string name="unlock_title">Unlock History</string>
</resources>
