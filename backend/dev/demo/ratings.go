package demo

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/search"
	"zameel/internal/textnorm"
)

// loginReviews names, for each test login, the professor and the course that it has reviewed.
var loginReviews = map[string][]string{
	laylaLogin.Email: {"Sara Khoury", "CS 210"},
	salmaLogin.Email: {"Faisal Al-Shammari", "ARAB 101"},
}

func (seeder *seeder) seedRatings(context.Context) error {
	return errors.Join(
		seeder.seedCampus(seeder.palmCoast, seeder.students, palmCoastProfessors, palmCoastCourses),
		seeder.seedCampus(seeder.cedarHills, seeder.visitors, cedarHillsProfessors, cedarHillsCourses),
		seeder.DB.Exec(`
			INSERT INTO saved_entries
			SELECT ?, type, id, ? FROM entries
			WHERE university_id = ? AND (name IN ('Lina Haddad', 'Reem Al-Dossari') OR code = 'CS 340')`,
			seeder.layla.ID, seeder.Now(), seeder.palmCoast.ID).Error,
	)
}

func (seeder *seeder) seedCampus(university model.University, students []model.User, professors []demoProfessor, courses []demoCourse) error {
	writer := reviewWriter{seeder: seeder, university: university, students: students}
	writer.addUniversityReviews()

	var courseRows []model.Course
	var courseIDs []string
	courseIDByCode := map[string]string{}
	for _, course := range courses {
		id := uuid.NewString()
		courseRows = append(courseRows, model.Course{
			ID: id, UniversityID: university.ID, Code: course.code, CodeKey: textnorm.FoldCode(course.code),
			Title: course.title, Status: api.EntryStatusApproved,
		})
		courseIDs, courseIDByCode[course.code] = append(courseIDs, id), id
		writer.addCourseReviews(id, course)
	}

	var professorRows []model.Professor
	var professorIDs []string
	for _, professor := range professors {
		id := uuid.NewString()
		professorRows = append(professorRows, model.Professor{
			ID: id, UniversityID: university.ID, Name: professor.name, NameAr: professor.nameAr,
			Department: professor.department, Status: api.EntryStatusApproved,
		})
		professorIDs = append(professorIDs, id)
		writer.addProfessorReviews(id, professor, courseIDByCode)
	}

	return errors.Join(
		createRows(seeder.DB, courseRows, professorRows, writer.reviews, writer.votes),
		search.IndexEntries(seeder.DB, api.EntryTypeCourse, courseIDs),
		search.IndexEntries(seeder.DB, api.EntryTypeProfessor, professorIDs),
	)
}

func createRows(db *gorm.DB, batches ...any) error {
	for _, batch := range batches {
		if err := db.Create(batch).Error; err != nil {
			return err
		}
	}
	return nil
}
