<resources>
    <color name="header">#12334F</color>
    <color name="primary">#74BBEE</color>
</resources>
