"""Runs and grades programs inside Pyodide. Installed as `_snakelet`."""
