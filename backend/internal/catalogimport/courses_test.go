package catalogimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/catalogimport"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func importCourses(server *testserver.Server, rows string) (Summary, error) {
	return catalogimport.Importer{DB: server.DB}.ImportCourses([]byte("university,code,title\n" + rows))
}

func TestCourseCodeInAnyFormIsOneCourse(t *testing.T) {
	server := testserver.New(t)
	server.CreateCourse(createPalmCoast(server), "MATH 244")

	summary, err := importCourses(server, "palmcoast.example,math244,Algebra\npalmcoast.example,cs ١٠١,Logic\npalmcoast.example,CS-101,Logic")

	require.NoError(t, err)
	assert.Equal(t, Summary{AddedCount: 1, UnchangedCount: 2}, summary)
}

func TestOneCodeWithTwoTitlesNamesBothLines(t *testing.T) {
	server := testserver.New(t)
	createPalmCoast(server)

	_, err := importCourses(server, "palmcoast.example,CS 101,Logic\npalmcoast.example,CS101,Databases")

	assert.ErrorContains(t, err, `line 3: code "CS101" has the title "Databases" here and "Logic" on line 2`)
}

func TestImportApprovesAPendingCourseWithTheFilesTitle(t *testing.T) {
	server := testserver.New(t)
	server.CreateCourse(createPalmCoast(server), "CS101", func(course *model.Course) { course.Status = api.EntryStatusPending })

	_, err := importCourses(server, "palmcoast.example,CS 101,Logic")

	require.NoError(t, err)
	courses := listEntries[model.Course](t, server)
	require.Len(t, courses, 1)
	assert.Equal(t, api.EntryStatusApproved, courses[0].Status)
	assert.Equal(t, "Logic", courses[0].Title)
}
