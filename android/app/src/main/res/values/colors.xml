<resources>
    <color name="canvas">#f9fafb</color>
    <color name="primary">#0f172a</color>
    <color name="icon_background">#0f172a</color>
</resources>
