<resources>
    <bool name="is_day">true</bool>
</resources>
