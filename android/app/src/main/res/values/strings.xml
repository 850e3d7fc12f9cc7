<resources>
    <string name="app_name">Witmark</string>
</resources>
