package demo

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/model"
)

// muscatCityID is the GeoNames ID of Muscat.
const muscatCityID = "287286"

func (seeder moderationSeeder) seedSuggestions(ctx context.Context) error {
	universityID := &seeder.palmCoast.ID
	approved, err := catalog.New(seeder.rewindClock(30)).CreateSuggestion(ctx, &seeder.layla, uuid.NewString(), api.Suggestion{
		Type: api.EntryTypeProfessor, Name: "Widad Al-Amin", NameAr: new("وداد الأمين"), Department: new("Biology"), UniversityID: universityID,
	})
	if err != nil {
		return err
	}
	if err := seeder.applyAction(ctx, 5, api.ModerationActionApprove, api.ModerationTargetTypeProfessor, approved.ID); err != nil {
		return err
	}
	pending := []api.Suggestion{
		{Type: api.EntryTypeProfessor, Name: "Leena Hadad", Department: new("Mathematics"), UniversityID: universityID},
		{Type: api.EntryTypeProfessor, Name: "Ghassan Tannous", NameAr: new("غسان طنوس"), Department: new("Architecture"), UniversityID: universityID},
		{Type: api.EntryTypeCourse, Name: "marine ecology", Code: new("BIO 355"), UniversityID: universityID},
		{Type: api.EntryTypeUniversity, Name: "Frankincense Bay College", NameAr: new("كلية خليج اللبان"), CityID: new(muscatCityID)},
	}
	for index, suggestion := range pending {
		service := catalog.New(seeder.rewindClock(len(pending) - index))
		if _, err := service.CreateSuggestion(ctx, &seeder.students[index], uuid.NewString(), suggestion); err != nil {
			return err
		}
	}
	return nil
}

func (seeder moderationSeeder) seedCorrections(ctx context.Context) error {
	var professor model.Professor
	var course model.Course
	if err := errors.Join(seeder.DB.Take(&professor, "name = 'Widad Al-Amin'").Error, seeder.DB.Take(&course, "code = 'CS 340'").Error); err != nil {
		return err
	}
	for index, request := range []api.CorrectionRequest{
		{
			TargetType: api.EntryTypeProfessor, TargetID: professor.ID,
			Changes: api.EntryChanges{Department: new("Marine Sciences")}, Note: new("She moved to the new department in September."),
		},
		{
			TargetType: api.EntryTypeCourse, TargetID: course.ID,
			Changes: api.EntryChanges{Code: new("CS 341")}, Note: new("تغيّر رمز المقرر في الخطة الجديدة."),
		},
	} {
		if _, err := catalog.New(seeder.Dependencies).CreateCorrection(ctx, &seeder.students[index], uuid.NewString(), request); err != nil {
			return err
		}
	}
	return nil
}
