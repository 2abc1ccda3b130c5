<resources>
    <color name="accent_text">#8FA9FF</color>
</resources>
