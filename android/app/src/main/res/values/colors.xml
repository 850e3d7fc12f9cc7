<resources>
    <color name="background">#F3F5FA</color>
    <color name="primary">#0868E8</color>
</resources>
