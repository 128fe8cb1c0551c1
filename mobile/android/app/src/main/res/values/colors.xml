<resources>
    <color name="brand">#6200ee</color>
    <color name="primary">#6200ee</color>
    <color name="page">#f8f8f8</color>
</resources>
