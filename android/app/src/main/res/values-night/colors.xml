<resources>
    <color name="background">#111317</color>
</resources>
