<resources>
    <color name="accent">#0062D6</color>
    <color name="background">#F9F9FF</color>
</resources>
