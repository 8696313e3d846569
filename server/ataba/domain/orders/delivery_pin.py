MAX_PIN_ATTEMPT_COUNT = 5


def count_remaining_attempts(pin_attempt_count: int) -> int:
    return MAX_PIN_ATTEMPT_COUNT - pin_attempt_count
