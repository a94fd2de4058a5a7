class StackError(Exception):
    """A failure that is reported as one line, without a traceback."""
