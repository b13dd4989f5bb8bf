<resources>
    <color name="header">#15639F</color>
    <color name="primary">#15639F</color>
    <color name="ic_launcher_background">#15639F</color>
</resources>
