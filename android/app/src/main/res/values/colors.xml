<resources>
    <color name="launcher_background">#006B5E</color>
    <color name="primary">#006B5E</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_container">#9FF2E2</color>
    <color name="on_primary_container">#005047</color>
    <color name="tertiary_container">#CAE6FF</color>
    <color name="on_tertiary_container">#2C4A60</color>
    <color name="surface">#F4FBF8</color>
    <color name="on_surface">#171D1B</color>
    <color name="surface_container">#E9EFEC</color>
    <color name="surface_container_highest">#DDE4E1</color>
    <color name="muted">#3F4946</color>
    <color name="outline">#6F7976</color>
</resources>
