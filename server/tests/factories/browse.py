from tests.factories.core import StoreFactory, get_default_city

KM_PER_LATITUDE_DEGREE = 111.195


def create_store_at(distance_km, **attributes):
    """Create a store `distance_km` north of the default city's center."""
    return StoreFactory(lat=get_default_city().lat + distance_km / KM_PER_LATITUDE_DEGREE, **attributes)
