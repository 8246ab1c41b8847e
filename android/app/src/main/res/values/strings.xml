<resources>
    <string name="app_name">Crewlight</string>
</resources>
