<resources>
    <color name="accent">#5AA7FF</color>
    <color name="canvas">#1C1C1E</color>
</resources>
