<!-- The same values as src/theme/tokens.ts. -->
<resources>
    <color name="brand_primary">#2563EB</color>
    <color name="page_background">#F8FAFC</color>
</resources>
