<resources>
    <string name="app_name" translatable="false">Huacal</string>
    <string name="js_entry" translatable="false">index</string>
</resources>
