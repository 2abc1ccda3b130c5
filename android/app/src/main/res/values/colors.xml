<resources>
    <color name="accent_text">@color/accent</color>
</resources>
