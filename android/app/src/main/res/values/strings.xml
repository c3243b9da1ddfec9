<resources>
    <string name="app_name">Jualan</string>
</resources>
