<resources>
    <color name="danger">#B91C1C</color>
    <color name="neutral">#343842</color>
</resources>
