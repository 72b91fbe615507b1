package search_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

// searchNames returns the names on the first page. Each filter has the form "name=value".
func searchNames(client testserver.Client, text string, filters ...string) []string {
	names := []string{}
	for _, item := range searchPage(client, text, filters...).Items {
		names = append(names, item.Name)
	}
	return names
}

func searchIDs(client testserver.Client, text string, filters ...string) []string {
	ids := []string{}
	for _, item := range searchPage(client, text, filters...).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func searchPage(client testserver.Client, text string, filters ...string) api.SearchResults {
	path := "/search?q=" + url.QueryEscape(text)
	for _, filter := range filters {
		path += "&" + filter
	}
	return testserver.Decode[api.SearchResults](client.Get(path))
}

func withTitle(title string) func(*model.Course) {
	return func(course *model.Course) { course.Title = title }
}

// spellingCases pairs a query with the professor who is its first result.
var spellingCases = []struct{ description, query, expectedName string }{
	{"without accents", "helene nemeh", "Hélène Aubry-Némeh"},
	{"hyphenated surname as one word", "aubrynemeh", "Hélène Aubry-Némeh"},
	{"typographic apostrophe", "Ra’ed", "Ra'ed Mas'oud"},
	{"without apostrophes", "raed masoud", "Ra'ed Mas'oud"},
	{"surname first", "Haddad, Lina", "Lina Haddad"},
	{"title", "dr lina haddad", "Lina Haddad"},
	{"Arabic title", "أ.د. لينا حداد", "Lina Haddad"},
	{"initial", "l. haddad", "Lina Haddad"},
	{"first name and start of surname", "omar nas", "Omar Khalid Saleh Nassar"},
	{"without hamza", "ايمان احمد", "إيمان أحمد"},
	{"with vowel marks", "إِيمَان", "إيمان أحمد"},
	{"other final letters", "هبه مصطفي", "هبة مصطفى"},
	{"compounds joined", "abdulrahman altayeb", "Abdul Rahman Al-Tayeb"},
	{"assimilated articles", "abderrahmane ettayeb", "Abdul Rahman Al-Tayeb"},
	{"compound in the other script", "عبدالرحمن الطيب", "Abdul Rahman Al-Tayeb"},
	{"compound split", "nour el din qasem", "Noureddine Kassem"},
	{"Latin to Arabic", "Mohammed Alharbi", "محمد الحربي"},
	{"Latin to Arabic without the article", "muhamad harby", "محمد الحربي"},
	{"Arabic to Latin", "عثمان الغامدي", "Osman Elghamdy"},
	{"transposed letters", "lina hadadd", "Lina Haddad"},
	{"missing consonant", "omar kalid nassar", "Omar Khalid Saleh Nassar"},
	{"wrong consonant", "osman elghandy", "Osman Elghamdy"},
	{"middle name that the entry lacks", "mohammed saleh alharbi", "محمد الحربي"},
	{"two middle names that the entry lacks", "عثمان بن سعيد علي الغامدي", "Osman Elghamdy"},
	{"name with spaces removed", "linahaddad", "Lina Haddad"},
	{"direction marks from a pasted timetable", "\u200fهبة\u200f مصطفى\u200e", "هبة مصطفى"},
}

func assertSpellingsAreFound(t *testing.T, server *testserver.Server) {
	university := server.CreateUniversity()
	for _, name := range []string{
		"Hélène Aubry-Némeh", "Ra'ed Mas'oud", "Lina Haddad", "Omar Khalid Saleh Nassar", "إيمان أحمد", "هبة مصطفى",
		"Abdul Rahman Al-Tayeb", "Noureddine Kassem", "محمد الحربي", "Osman Elghamdy",
		"Lina Hammad", "Lana Haddadin", "Omar Nabulsi", "Amer Nassif", "أيمن أحمد", "محمود الحربي", "Abdul Rahim Al-Tayeb",
	} {
		server.CreateProfessor(university, name)
	}
	for _, spelling := range spellingCases {
		names := searchNames(server.NewGuest(), spelling.query)
		assert.Equal(t, []string{spelling.expectedName}, names[:min(1, len(names))], "%s: %q", spelling.description, spelling.query)
	}
}

func TestEachSpellingFindsItsProfessorFirst(t *testing.T) {
	assertSpellingsAreFound(t, testserver.New(t))
}
