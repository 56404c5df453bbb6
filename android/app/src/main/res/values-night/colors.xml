<resources>
    <color name="primary">#83D5C6</color>
    <color name="on_primary">#003730</color>
    <color name="primary_container">#005047</color>
    <color name="on_primary_container">#9FF2E2</color>
    <color name="tertiary_container">#2C4A60</color>
    <color name="on_tertiary_container">#CAE6FF</color>
    <color name="surface">#0E1513</color>
    <color name="on_surface">#DDE4E1</color>
    <color name="surface_container">#1B211F</color>
    <color name="surface_container_highest">#303634</color>
    <color name="muted">#BEC9C5</color>
    <color name="outline">#899390</color>
</resources>
