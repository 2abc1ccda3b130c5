<resources>
    <string name="app_name">Hovtakt</string>
</resources>
