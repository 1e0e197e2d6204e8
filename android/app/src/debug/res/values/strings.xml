<resources>
    <string name="app_name">Curbnote Dev</string>
</resources>
