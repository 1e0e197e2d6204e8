<resources>
    <color name="canvas">#101010</color>
    <color name="primary">#e2e8f0</color>
</resources>
