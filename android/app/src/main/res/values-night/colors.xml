<resources>
    <color name="background">#0A0E1A</color>
    <color name="primary">#1A6FF0</color>
</resources>
