package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/search"
	"zameel/internal/textnorm"
)

// CreateUniversity stores an approved, searchable university in Saudi Arabia, after applying changes to it.
func (server *Server) CreateUniversity(changes ...func(*model.University)) model.University {
	server.t.Helper()
	university := model.University{
		ID: uuid.NewString(), Name: "Palm Coast University", CountryCode: "SA", Status: api.EntryStatusApproved,
	}
	return createEntry(server, api.EntryTypeUniversity, university.ID, university, changes)
}

// CreateProfessor stores an approved, searchable professor, after applying changes to it.
func (server *Server) CreateProfessor(university model.University, name string, changes ...func(*model.Professor)) model.Professor {
	server.t.Helper()
	professor := model.Professor{
		ID: uuid.NewString(), UniversityID: university.ID, Name: name, Department: "Mathematics", Status: api.EntryStatusApproved,
	}
	return createEntry(server, api.EntryTypeProfessor, professor.ID, professor, changes)
}

// CreateCourse stores an approved, searchable course, after applying changes to it.
func (server *Server) CreateCourse(university model.University, code string, changes ...func(*model.Course)) model.Course {
	server.t.Helper()
	course := model.Course{
		ID: uuid.NewString(), UniversityID: university.ID, Code: code, CodeKey: textnorm.FoldCode(code),
		Title: "Linear Algebra", Status: api.EntryStatusApproved,
	}
	return createEntry(server, api.EntryTypeCourse, course.ID, course, changes)
}

func createEntry[Entry any](server *Server, entryType api.EntryType, id string, entry Entry, changes []func(*Entry)) Entry {
	server.t.Helper()
	for _, applyChange := range changes {
		applyChange(&entry)
	}
	require.NoError(server.t, server.DB.Create(&entry).Error)
	require.NoError(server.t, search.IndexEntries(server.DB, entryType, []string{id}))
	return entry
}
