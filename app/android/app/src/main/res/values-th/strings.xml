<resources>
    <string name="app_name">คัดกรอง CCA</string>
</resources>
