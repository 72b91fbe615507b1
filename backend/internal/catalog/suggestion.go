package catalog

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/entrytext"
	"zameel/internal/model"
	"zameel/internal/search"
	"zameel/internal/textnorm"
)

const maxPendingEntries = 20

// CreateSuggestion stores a pending entry with the given ID, or returns the entry that it would duplicate.
func (service *Service) CreateSuggestion(ctx context.Context, viewer *model.User, id string, suggestion api.Suggestion) (api.SuggestedEntry, error) {
	var result entry
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, viewer.ID); err != nil {
			return err
		}
		draft, row, err := buildPendingRow(tx, viewer, id, suggestion)
		if err != nil {
			return err
		}
		existing, err := findExistingEntry(tx, viewer, suggestion.Type, draft)
		if err != nil {
			return err
		}
		if existing != nil {
			result = *existing
			return nil
		}
		if err := tx.Create(row).Error; err != nil {
			return err
		}
		result = draft
		return search.IndexEntries(tx, suggestion.Type, []string{id})
	})
	suggested := api.SuggestedEntry{ID: result.ID, Type: suggestion.Type, Name: result.Name, Status: result.Status}
	if suggestion.Type == api.EntryTypeCourse {
		suggested.Code = &result.Code
	}
	return suggested, err
}

// buildPendingRow validates suggestion and returns it as an entry and as the model struct to insert.
func buildPendingRow(tx *gorm.DB, viewer *model.User, id string, suggestion api.Suggestion) (entry, any, error) {
	draft := entry{ID: id, Name: entrytext.Clean(suggestion.Name), Status: api.EntryStatusPending}
	if err := requireSearchable("name", draft.Name); err != nil {
		return entry{}, nil, err
	}
	if suggestion.Type == api.EntryTypeUniversity {
		city, err := findCity(getText(suggestion.CityID))
		draft.City = city.Name
		return draft, &model.University{
			ID: id, Name: draft.Name, NameAr: getText(suggestion.NameAr), City: city.Name, CountryCode: city.CountryCode,
			Lat: &city.Lat, Lng: &city.Lng, Status: draft.Status, SuggestedByID: &viewer.ID,
		}, err
	}
	if suggestion.UniversityID == nil {
		return entry{}, nil, apperror.NewInvalid("universityId is required for a professor or a course")
	}
	if err := account.RequireSelectableUniversity(tx, viewer.ID, *suggestion.UniversityID); err != nil {
		return entry{}, nil, err
	}
	draft.UniversityID = *suggestion.UniversityID
	if suggestion.Type == api.EntryTypeProfessor {
		department, err := findDepartmentSpelling(tx, draft.UniversityID, getText(suggestion.Department))
		draft.Department = department
		return draft, &model.Professor{
			ID: id, UniversityID: draft.UniversityID, Name: draft.Name, NameAr: getText(suggestion.NameAr),
			Department: draft.Department, Status: draft.Status, SuggestedByID: &viewer.ID,
		}, err
	}
	draft.Code = entrytext.CleanCode(getText(suggestion.Code))
	return draft, &model.Course{
		ID: id, UniversityID: draft.UniversityID, Code: draft.Code, CodeKey: textnorm.FoldCode(draft.Code),
		Title: draft.Name, Status: draft.Status, SuggestedByID: &viewer.ID,
	}, requireSearchable("code", draft.Code)
}

// findExistingEntry returns the entry that draft repeats, or nil when the viewer may add draft.
func findExistingEntry(tx *gorm.DB, viewer *model.User, entryType api.EntryType, draft entry) (*entry, error) {
	if entryType == api.EntryTypeCourse {
		if course, err := findCourseByCode(tx, draft.UniversityID, draft.Code); course != nil || err != nil {
			return course, err
		}
	}
	var ownEntries []entry
	err := selectEntries(tx, entryType).
		Where("suggested_by_id = ? AND (status = 'pending' OR id = ?)", viewer.ID, draft.ID).Find(&ownEntries).Error
	if err != nil {
		return nil, err
	}
	isRepeat := func(own entry) bool { return own.ID == draft.ID || buildIdentity(own) == buildIdentity(draft) }
	if index := slices.IndexFunc(ownEntries, isRepeat); index >= 0 {
		return &ownEntries[index], nil
	}
	if len(ownEntries) >= maxPendingEntries {
		return nil, apperror.New(apperror.RateLimited, "too_many_suggestions",
			"an account has at most %d pending entries of type %s", maxPendingEntries, entryType)
	}
	return nil, nil
}

// buildIdentity returns a value that is equal for two suggestions of the same entry.
func buildIdentity(suggested entry) [4]string {
	if suggested.Code != "" {
		return [4]string{suggested.UniversityID, textnorm.FoldCode(suggested.Code)}
	}
	return [4]string{suggested.UniversityID, textnorm.Fold(suggested.Name), textnorm.Fold(suggested.Department), suggested.City}
}

// findCourseByCode returns the approved course that has the code or absorbed a course with it, or nil.
func findCourseByCode(tx *gorm.DB, universityID, code string) (*entry, error) {
	var courses []entry
	err := selectEntries(tx, api.EntryTypeCourse).Where(`status = 'approved' AND id = (
		SELECT coalesce(merged_into_id, id) FROM courses
		WHERE university_id = ? AND code_key = ? AND status IN ('approved', 'merged')
		ORDER BY status = 'approved' DESC LIMIT 1)`, universityID, textnorm.FoldCode(code)).Find(&courses).Error
	if len(courses) == 0 {
		return nil, err
	}
	return &courses[0], err
}
