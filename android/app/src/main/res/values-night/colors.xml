<resources>
    <color name="accent">#3D9BFF</color>
    <color name="background">#0E121B</color>
</resources>
