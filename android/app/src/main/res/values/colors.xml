<resources>
    <color name="brand">#FF4700</color>
</resources>
