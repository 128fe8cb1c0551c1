<resources>
    <color name="primary">#bb86fc</color>
    <color name="page">#0f0f0f</color>
</resources>
