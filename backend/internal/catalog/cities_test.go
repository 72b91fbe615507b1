package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/test/testserver"
)

func TestCityIsFoundFirstByAnyFormOfItsName(t *testing.T) {
	for query, expectedName := range map[string]string{
		"riyadh": "Riyadh", "RIY": "Riyadh", "الرياض": "Riyadh", "رياض": "Riyadh", "جده": "Jeddah", "mecca": "Makkah",
		"alkhobar": "Al Khobar", "Al-Khobar": "Al Khobar", "ابو ظبي": "Abu Dhabi", "sao paulo": "São Paulo", "sur": "Sur",
	} {
		cities := catalog.SearchCities(api.SearchCitiesParams{Q: &query}).Items

		require.NotEmpty(t, cities, query)
		assert.Equal(t, expectedName, cities[0].Name, query)
	}
}

func TestCountryFilterSeparatesCitiesOfOneName(t *testing.T) {
	cities := testserver.Decode[api.CityList](testserver.New(t).NewGuest().Get("/cities?q=tripoli&country=lb")).Items

	require.Len(t, cities, 1)
	assert.Equal(t, "LB", cities[0].CountryCode)
}

func TestEmptyQueryListsTheLargestCitiesOfTheCountry(t *testing.T) {
	cities := catalog.SearchCities(api.SearchCitiesParams{Country: new("EG")}).Items

	require.Len(t, cities, 20)
	assert.Equal(t, "Cairo", cities[0].Name)
}

func TestUnknownCityGivesAnEmptyList(t *testing.T) {
	assert.Equal(t, []api.City{}, catalog.SearchCities(api.SearchCitiesParams{Q: new("zzqx")}).Items)
}
