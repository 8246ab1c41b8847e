<resources>
    <color name="accent">#1F7A2E</color>
    <color name="bootsplash_background">#000000</color>
</resources>
