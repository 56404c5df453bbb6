<resources>
    <bool name="is_day">false</bool>
</resources>
