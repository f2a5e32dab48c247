<!-- The same values as `page` and `primary` in src/styles/colors.ts. -->
<resources>
    <color name="bootsplash_background">#E9F3F1</color>
    <color name="primary">#0F766E</color>
</resources>
