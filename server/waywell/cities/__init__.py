"""The GeoNames city list and its search."""
