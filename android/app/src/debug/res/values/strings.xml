<resources>
    <string name="js_entry" translatable="false">dev/phone/index</string>
</resources>
