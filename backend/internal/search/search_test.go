package search_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/test/testdb"
	"zameel/test/testserver"
)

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

func TestSpellingsAreFoundUnderTheCLocale(t *testing.T) {
	databaseURL := testdb.Create(t, "TEMPLATE template0 ENCODING 'UTF8' LC_COLLATE 'C' LC_CTYPE 'C'")
	server := testserver.New(t, testserver.WithEnvironment(map[string]string{"DATABASE_URL": databaseURL}))
	require.NoError(t, database.Migrate(t.Context(), server.DB))

	assertSpellingsAreFound(t, server)
}

func TestNonsenseFindsNothing(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	for _, name := range []string{"Lina Haddad", "Zia Aziz", "Paul Courte", "عز الدين قاسم"} {
		server.CreateProfessor(university, name)
	}

	for _, text := range []string{"zzzzzz", "qwerty", "xqzvw jjkkp", "lina xqzvwk", "ضصثقف", "%", "_ \\", "🎓", "'; DROP TABLE users; --", "x:* & !y", "987654"} {
		assert.Empty(t, searchNames(server.NewGuest(), text), "query %q", text)
	}
}

func TestAnyTextGetsAnAnswer(t *testing.T) {
	server := testserver.New(t)
	student := server.NewStudent(server.CreateUniversity())
	words := rapid.OneOf(rapid.StringOfN(rapid.Rune().Filter(unicode.IsGraphic), 0, 12, -1), rapid.SampledFrom([]string{"al", "dr", "of", "د", "abd", "palm", "1"}))

	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOfN(words, 0, 15).Draw(t, "words"), " ")
		require.Equal(t, http.StatusOK, student.Get("/search?q="+url.QueryEscape(text)).Status)
	})
}

func TestAQueryOverTheLengthLimitIsRefused(t *testing.T) {
	testserver.New(t).NewGuest().Get("/search?q="+strings.Repeat("a", 201)).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestACourseIsFoundByItsCodeInAnyForm(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	longerCode := server.CreateCourse(university, "PHYS 1021")
	course := server.CreateCourse(university, "PHYS 102")
	server.CreateCourse(university, "PHYS 103")

	for _, text := range []string{"phys102", "PHYS 102", "phys-١٠٢", "102 phys"} {
		assert.Equal(t, []string{course.ID, longerCode.ID}, searchIDs(server.NewGuest(), text), "query %q", text)
	}
	assert.Equal(t, course.ID, searchIDs(server.NewGuest(), "ph ys 10 2")[0])
}

func TestACourseIsFoundByItsTitle(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	course := server.CreateCourse(university, "CS 210", withTitle("Data Structures and Algorithms"))
	server.CreateCourse(university, "MATH 244", withTitle("Linear Algebra"))

	for _, text := range []string{"data structures", "algorthms", "struct", "cs210 data"} {
		assert.Equal(t, []string{course.ID}, searchIDs(server.NewGuest(), text), "query %q", text)
	}
}

func TestAUniversityIsFoundByEachOfItsNames(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity(func(university *model.University) {
		university.Name, university.NameAr, university.City = "Cedar Hills University of Technology", "جامعة تلال الأرز", "Port Coral"
		university.Aliases = model.StringArray{"CHTech", "Northern Polytechnic"}
	})
	server.CreateUniversity()

	for _, text := range []string{"cedar hills", "جامعه تلال الارز", "northern polytechnic", "chtech", "CHUT", "cedar port coral", "ceder hils univ"} {
		assert.Equal(t, []string{university.ID}, searchIDs(server.NewGuest(), text), "query %q", text)
	}
}

func TestAResultHasTheFieldsOfItsRow(t *testing.T) {
	server := testserver.New(t)
	university := server.CreateUniversity()
	professor := server.CreateProfessor(university, "Lina Haddad", func(professor *model.Professor) { professor.NameAr = "لينا حداد" })

	assert.Equal(t, []api.EntrySummary{{
		ID: professor.ID, Type: api.EntryTypeProfessor, Name: "Lina Haddad", NameAr: "لينا حداد", Department: "Mathematics",
		University: new(university.ToSummary()), CountryCode: "SA", Status: api.EntryStatusApproved,
	}}, searchPage(server.NewGuest(), "حداد").Items)
}
