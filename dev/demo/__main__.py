"""Loads Kedai Demo into a migrated database. From the repository root:

PYTHONPATH=server server/.venv/bin/python -m dev.demo
"""

from dev.demo.loader import load_demo
from jualan.periods import get_current_time

if order_count := load_demo(get_current_time()):
    print(f"Loaded Kedai Demo with {order_count} orders.")
