<resources>
    <color name="teal">#0f766e</color>
</resources>
