from decimal import ROUND_HALF_UP, Decimal


def calculate_rating_average(rating_sum: int, rating_count: int) -> float:
    """Return the average rounded half up to one decimal place, or 0 without ratings."""
    average = Decimal(rating_sum) / max(rating_count, 1)
    return float(average.quantize(Decimal("0.1"), ROUND_HALF_UP))
