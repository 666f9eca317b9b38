<resources>
    <string name="app_name">Provider Compliance</string>
</resources>
