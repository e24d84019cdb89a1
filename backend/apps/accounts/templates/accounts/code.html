<p style="margin: 8px 0 24px; font-size: 34px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
