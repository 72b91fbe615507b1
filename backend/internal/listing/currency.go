package listing

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"sync"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"

	"zameel/api"
	"zameel/internal/apperror"
)

// successorCodes lists the currencies that were replaced after CLDR 32, the data of x/text.
// Every successor has 2 decimals.
var successorCodes = map[string]string{
	"ANG": "XCG", "BGN": "EUR", "CUC": "CUP", "HRK": "EUR", "MRO": "MRU", "SLL": "SLE", "VEF": "VES",
}

var getCurrenciesByCode = sync.OnceValue(func() map[string]api.Currency {
	currencies := map[string]api.Currency{}
	for tenders := currency.Query(); tenders.Next(); {
		code := tenders.Unit().String()
		decimalCount, _ := currency.Standard.Rounding(tenders.Unit())
		if successorCode, isReplaced := successorCodes[code]; isReplaced {
			code, decimalCount = successorCode, 2
		}
		countryCodes := append([]string{}, currencies[code].CountryCodes...)
		if defaultUnit, _ := currency.FromRegion(tenders.Region()); defaultUnit == tenders.Unit() {
			countryCodes = append(countryCodes, tenders.Region().String())
		}
		currencies[code] = api.Currency{Code: code, DecimalCount: decimalCount, CountryCodes: countryCodes}
	}
	return currencies
})

// ListCurrencies returns the currencies in circulation, ordered by code.
func ListCurrencies() api.CurrencyList {
	return api.CurrencyList{Items: slices.SortedFunc(maps.Values(getCurrenciesByCode()), func(first, second api.Currency) int {
		return cmp.Compare(first.Code, second.Code)
	})}
}

func findCurrency(code string) (api.Currency, error) {
	found, isKnown := getCurrenciesByCode()[strings.ToUpper(code)]
	if !isKnown {
		return found, apperror.New(apperror.Invalid, "invalid_currency", "currency %q is not an ISO 4217 code in circulation", code)
	}
	return found, nil
}

// parsePrice recovers the decimal that the client wrote, and never rounds it.
func parsePrice(amount float64, unit api.Currency) (decimal.Decimal, error) {
	price := decimal.NewFromFloat(amount)
	if int(-price.Exponent()) > unit.DecimalCount {
		return price, apperror.New(apperror.Invalid, "invalid_price",
			"price %v has more than the %d decimals of %s", amount, unit.DecimalCount, unit.Code)
	}
	return price, nil
}
