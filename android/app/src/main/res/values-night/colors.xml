<resources>
    <color name="bootsplash_background">#0D1514</color>
    <color name="primary">#5ED3C4</color>
</resources>
