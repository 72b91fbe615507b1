package catalog

import (
	"bytes"
	_ "embed"
	"encoding/csv"
	"slices"
	"strconv"
	"strings"
	"sync"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/textnorm"
)

const maxCityResults = 20

// citiesFile is sorted by population, largest first.
//
//go:embed data/cities.csv
var citiesFile []byte

type indexedCity struct {
	api.City
	// searchText holds each folded name, spaced and joined, in the form "| name one | name two |".
	searchText string
}

type cityIndex struct {
	cities []indexedCity
	byID   map[string]*api.City
}

// getCityIndex panics on a malformed embedded file, which is a build error.
var getCityIndex = sync.OnceValue(func() cityIndex {
	records, err := csv.NewReader(bytes.NewReader(citiesFile)).ReadAll()
	if err != nil {
		panic(err)
	}
	index := cityIndex{cities: make([]indexedCity, len(records)-1), byID: map[string]*api.City{}}
	for position, record := range records[1:] {
		index.cities[position] = parseCity(record)
		index.byID[record[0]] = &index.cities[position].City
	}
	return index
})

func parseCity(record []string) indexedCity {
	city := api.City{
		ID: record[0], Name: record[1], NameAr: record[2], Region: record[3], CountryCode: record[4],
		Lat: mustParseFloat(record[5]), Lng: mustParseFloat(record[6]),
	}
	searchText := "|"
	for _, name := range append(strings.Split(record[7], "|"), city.Name, city.NameAr) {
		folded := textnorm.Fold(name)
		// The variants match "AlKhobar" for "Al Khobar" and "رياض" for "الرياض".
		for _, variant := range []string{folded, strings.ReplaceAll(folded, " ", ""), strings.TrimPrefix(folded, "ال")} {
			if variant != "" && !strings.Contains(searchText, "| "+variant+" |") {
				searchText += " " + variant + " |"
			}
		}
	}
	return indexedCity{City: city, searchText: searchText}
}

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}

// SearchCities returns the cities in which each word of the query starts a word of a name.
func SearchCities(parameters api.SearchCitiesParams) api.CityList {
	query, countryCode := textnorm.Fold(getText(parameters.Q)), strings.ToUpper(getText(parameters.Country))
	exactName := "| " + query + " |"
	var prefixes []string
	for word := range strings.FieldsSeq(query) {
		prefixes = append(prefixes, " "+word)
	}
	exactMatches, prefixMatches := []api.City{}, []api.City{}
	for _, city := range getCityIndex().cities {
		lacksPrefix := func(prefix string) bool { return !strings.Contains(city.searchText, prefix) }
		switch {
		case countryCode != "" && city.CountryCode != countryCode, slices.ContainsFunc(prefixes, lacksPrefix):
		case strings.Contains(city.searchText, exactName):
			exactMatches = append(exactMatches, city.City)
		case len(prefixMatches) < maxCityResults:
			prefixMatches = append(prefixMatches, city.City)
		}
	}
	matches := slices.Concat(exactMatches, prefixMatches)
	return api.CityList{Items: append([]api.City{}, matches[:min(len(matches), maxCityResults)]...)}
}

func findCity(cityID string) (api.City, error) {
	city, exists := getCityIndex().byID[cityID]
	if !exists {
		return api.City{}, apperror.New(apperror.Invalid, "unknown_city", "cityId %q is not an ID from GET /cities", cityID)
	}
	return *city, nil
}
