package listing

import (
	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/isbn"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

// contentColumns are the columns that BuildRow sets.
var contentColumns = []string{
	"title", "author", "isbn", "course_code", "course_code_key", "description",
	"condition", "price", "currency", "photo_urls", "search_terms",
}

// BuildRow validates input and returns a row with the content columns set, the derived ones included.
func BuildRow(input api.ListingInput) (model.Listing, error) {
	unit, err := findCurrency(input.Currency)
	if err != nil {
		return model.Listing{}, err
	}
	price, err := parsePrice(input.Price, unit)
	if err != nil {
		return model.Listing{}, err
	}
	row := model.Listing{Title: input.Title, Condition: input.Condition, Price: price, Currency: unit.Code}
	model.SetIfPresent(&row.Author, input.Author)
	model.SetIfPresent(&row.CourseCode, input.CourseCode)
	model.SetIfPresent(&row.Description, input.Description)
	model.SetIfPresent((*[]string)(&row.PhotoURLs), input.PhotoUrls)

	var isbnForms []string
	if input.Isbn != nil && *input.Isbn != "" {
		number, err := isbn.Parse(*input.Isbn)
		if err != nil {
			return model.Listing{}, apperror.New(apperror.Invalid, "invalid_isbn", "isbn %q: %s", *input.Isbn, err)
		}
		row.ISBN, isbnForms = string(number), number.ListForms()
	}
	row.CourseCodeKey = textnorm.FoldCode(row.CourseCode)
	row.SearchTerms = buildSearchTerms(isbnForms, row.Title, row.Author, row.CourseCode)
	return row, nil
}
