<resources>
    <color name="brand">#0950BD</color>
    <color name="background">#FFFFFF</color>
</resources>
